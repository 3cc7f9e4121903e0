export { PairingPage as default } from '@/components/sensor/PairingPage';
