export { EditNoteScreen as default } from '@/features/notes/presentation/EditNoteScreen';
