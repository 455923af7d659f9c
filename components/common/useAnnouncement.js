export { useAnnouncement } from '../ui';
