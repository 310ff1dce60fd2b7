export { StatisticsScreen as default } from '@/features/journal/presentation/StatisticsScreen';
