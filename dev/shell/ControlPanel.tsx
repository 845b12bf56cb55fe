import type { CameraFacing } from '@/types/services';

import { pickImageFiles } from '../browser/files';
import { ControlGroup } from './ControlGroup';
import {
  CAMERA_FIELDS,
  DEVICE_FIELDS,
  LIBRARY_FIELDS,
  STORE_FIELDS,
} from './fields';
import type { PreviewSession } from './usePreview';

interface ControlPanelProps {
  session: PreviewSession;
}

export const ControlPanel = ({ session }: ControlPanelProps) => {
  const { app, restartApp } = session;

  const pickCameraPicture = async (facing: CameraFacing): Promise<void> => {
    const [file] = await pickImageFiles({ multiple: false });
    if (file) await app?.api.setCameraPicture(facing, file.bytes);
  };

  const pickPhotos = async (): Promise<void> => {
    for (const file of await pickImageFiles({ multiple: true })) {
      await app?.api.addPhoto(file);
    }
  };

  return (
    <>
      <ControlGroup title="Camera" fields={CAMERA_FIELDS} session={session}>
        <button disabled={!app} onClick={() => pickCameraPicture('front')}>
          Set front picture…
        </button>
        <button disabled={!app} onClick={() => pickCameraPicture('back')}>
          Set back picture…
        </button>
      </ControlGroup>
      <ControlGroup
        title="Photo library"
        fields={LIBRARY_FIELDS}
        session={session}
      >
        <button disabled={!app} onClick={pickPhotos}>
          Add your photos…
        </button>
      </ControlGroup>
      <ControlGroup title="Store" fields={STORE_FIELDS} session={session}>
        <button
          disabled={app?.state.purchaseState !== 'pending'}
          onClick={app?.api.approvePendingPurchase}
        >
          Approve pending purchase
        </button>
      </ControlGroup>
      <ControlGroup title="Device" fields={DEVICE_FIELDS} session={session}>
        <button onClick={() => restartApp()}>Restart</button>
        <button
          title="Deletes the app's data. Photos and the purchase stay."
          onClick={() => restartApp(['reinstall'])}
        >
          Reinstall
        </button>
        <button
          title="Also deletes added and saved photos, camera pictures and the purchase."
          onClick={() => restartApp(['erase'])}
        >
          Erase all
        </button>
      </ControlGroup>
    </>
  );
};
