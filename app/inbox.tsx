export { Inbox as default } from '@/components/user/notices/Inbox';
