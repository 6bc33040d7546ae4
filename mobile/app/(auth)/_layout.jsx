export { AuthStack as default } from '@/components/shell/AuthStack';
