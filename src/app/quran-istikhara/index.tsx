export { QuranIstikharaScreen as default } from '@/features/quran-istikhara/presentation/QuranIstikharaScreen';
