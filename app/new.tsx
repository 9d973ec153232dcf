export { NewChallengeScreen as default } from '@/screens/challengeForm/NewChallengeScreen';
