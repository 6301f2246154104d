export { sendAlerts as runAlertJobs } from '@/backend/user/alerts/send';
