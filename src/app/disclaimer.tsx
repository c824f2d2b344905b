export { DisclaimerScreen as default } from '@/features/onboarding/disclaimer-screen';
