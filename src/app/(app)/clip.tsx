export { ClipScreen as default } from '@/features/clips/clip-screen';
