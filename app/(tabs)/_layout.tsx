export { TabsShell as default } from '@/screens/shell/TabsShell';
