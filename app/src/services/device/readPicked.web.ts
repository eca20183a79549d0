import type { DocumentPickerAsset } from 'expo-document-picker';

export const base64Of = ({ file }: DocumentPickerAsset): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.readAsDataURL(file ?? new Blob());
  });
