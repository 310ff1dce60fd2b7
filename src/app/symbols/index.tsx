export { DictionaryScreen as default } from '@/features/symbols/presentation/DictionaryScreen';
