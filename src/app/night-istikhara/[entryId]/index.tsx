export { SessionDetailScreen as default } from '@/features/night-istikhara/presentation/SessionDetailScreen';
