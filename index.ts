import { createProductionServices } from '@/services/production';
import { startApp } from '@/startApp';

startApp(createProductionServices());
