import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createAppearanceService } from '@/services/appearance.service';
import { createBillingService } from '@/services/billing.service';
import { cameraService } from '@/services/camera.service';
import { clipboardService } from '@/services/clipboard.service';
import { deviceService } from '@/services/device.service';
import { createErrorLogService } from '@/services/errorLog.service';
import { faceDetectionService } from '@/services/faceDetection.service';
import { filePickerService } from '@/services/filePicker.service';
import { fileSystemService } from '@/services/fileSystem.service';
import { graphicsService } from '@/services/graphics.service';
import { hapticsService } from '@/services/haptics.service';
import { createImageImportService } from '@/services/imageImport.service';
import { linkingService } from '@/services/linking.service';
import { createPhotoLibraryService } from '@/services/photoLibrary.service';
import { sharingService } from '@/services/sharing.service';
import { storageService } from '@/services/storage.service';
import { viewCaptureService } from '@/services/viewCapture.service';
import type { Services } from '@/types/services';

const errorLog = createErrorLogService();

const services: Services = {
  appearance: createAppearanceService(),
  billing: createBillingService(errorLog),
  camera: cameraService,
  clipboard: clipboardService,
  device: deviceService,
  errorLog,
  faceDetection: faceDetectionService,
  filePicker: filePickerService,
  fileSystem: fileSystemService,
  graphics: graphicsService,
  haptics: hapticsService,
  imageImport: createImageImportService(),
  linking: linkingService,
  photoLibrary: createPhotoLibraryService(errorLog),
  sharing: sharingService,
  storage: storageService,
  viewCapture: viewCaptureService,
};

registerRootComponent(() => <App services={services} />);
