export { ClipsScreen as default } from '@/features/clips/clips-screen';
