export { QuranIstikharaDetailScreen as default } from '@/features/quran-istikhara/presentation/QuranIstikharaDetailScreen';
