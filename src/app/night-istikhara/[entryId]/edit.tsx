export { EditNightIstikharaScreen as default } from '@/features/journal/presentation/EditIstikharaScreen';
