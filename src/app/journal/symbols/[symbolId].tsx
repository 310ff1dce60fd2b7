export { SymbolDreamsScreen as default } from '@/features/journal/presentation/SymbolDreamsScreen';
