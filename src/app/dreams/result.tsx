export { DreamResultScreen as default } from '@/features/dreams/presentation/DreamResultScreen';
