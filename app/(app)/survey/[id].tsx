export { SurveyScreen as default } from '@/components/screens/Survey/SurveyScreen';
