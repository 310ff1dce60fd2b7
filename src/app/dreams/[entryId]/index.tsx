export { DreamDetailScreen as default } from '@/features/dreams/presentation/DreamDetailScreen';
