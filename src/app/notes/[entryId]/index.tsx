export { NoteDetailScreen as default } from '@/features/notes/presentation/NoteDetailScreen';
