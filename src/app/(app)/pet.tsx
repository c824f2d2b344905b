export { PetEditorScreen as default } from '@/features/pets/editor/pet-editor-screen';
