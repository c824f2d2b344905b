export { QuizScreen as default } from '@/features/quiz/quiz-screen';
