export { Inbox as default } from '@/components/notices/Inbox';
