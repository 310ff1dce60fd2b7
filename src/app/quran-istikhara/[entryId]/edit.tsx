export { EditQuranIstikharaScreen as default } from '@/features/journal/presentation/EditIstikharaScreen';
