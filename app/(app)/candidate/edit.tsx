export { CandidateEditorScreen as default } from '@/components/screens/Candidate/CandidateEditorScreen';
