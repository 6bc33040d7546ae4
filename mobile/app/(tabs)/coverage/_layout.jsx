export { AppStack as default } from '@/components/shell/AppStack';
