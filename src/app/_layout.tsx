export { AppShell as default } from '@/components/session/AppShell';
