import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, Icon, TextField } from '@/components/ui';
import type { QrScannerProps } from '@/platform';

/** Stands in for the camera: text submitted with Enter is reported as a scanned QR code. */
export function BrowserQrScanner({ onScan, onStatusChange }: QrScannerProps) {
  const [isRefused, setIsRefused] = useState(false);
  const [text, setText] = useState('');

  useEffect(() => onStatusChange(isRefused ? 'refused' : 'ready'), [isRefused, onStatusChange]);

  function submitText() {
    onScan(text);
    setText('');
  }

  if (isRefused) {
    return null;
  }
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-card p-4">
      <Icon name="qrcode-scan" size={64} color="muted" />
      <TextField
        label="Simulated QR code"
        placeholder="Type, then Enter"
        className="w-full pt-2"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button
        variant="ghost"
        size="small"
        label="Refuse camera"
        onPress={() => setIsRefused(true)}
      />
    </View>
  );
}
