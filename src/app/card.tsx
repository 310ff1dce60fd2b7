export { CardComposerScreen as default } from '@/features/share-cards/presentation/CardComposerScreen';
