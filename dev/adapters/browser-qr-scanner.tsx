import { useEffect, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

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
    <View className="absolute inset-0 justify-center gap-1 p-4">
      <TextInput
        aria-label="Simulated QR code"
        placeholder="QR text, then Enter"
        placeholderTextColorClassName="accent-muted"
        className="h-11 rounded-xl bg-background px-2 text-center text-foreground"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Pressable role="button" className="h-11 justify-center" onPress={() => setIsRefused(true)}>
        <Text className="text-center text-muted underline">Refuse camera</Text>
      </Pressable>
    </View>
  );
}
