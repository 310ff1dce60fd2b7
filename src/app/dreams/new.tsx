export { NewDreamScreen as default } from '@/features/dreams/presentation/NewDreamScreen';
