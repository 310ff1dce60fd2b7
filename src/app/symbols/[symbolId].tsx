export { SymbolScreen as default } from '@/features/symbols/presentation/SymbolScreen';
