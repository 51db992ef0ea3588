export { HighScoresScreen as default } from '@/components/scores/HighScoresScreen';
