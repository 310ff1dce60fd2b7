export { NewNoteScreen as default } from '@/features/notes/presentation/NewNoteScreen';
