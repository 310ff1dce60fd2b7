export { EditDreamScreen as default } from '@/features/dreams/presentation/EditDreamScreen';
