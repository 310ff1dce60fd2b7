export { NightIstikharaScreen as default } from '@/features/night-istikhara/presentation/NightIstikharaScreen';
