export { sendAlerts as runAlertJobs } from '@/backend/alerts/send';
