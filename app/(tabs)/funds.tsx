export { FundBrowser as default } from '@/components/funds/FundBrowser';
