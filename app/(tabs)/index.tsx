export { ChallengesScreen as default } from '@/screens/challenges/ChallengesScreen';
