import { useEffect, useState } from 'react';

type Webcam = MediaStream | 'opening' | 'unavailable';

async function openWebcam(): Promise<Webcam> {
  try {
    return await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  } catch {
    return 'unavailable';
  }
}

function closeWebcam(webcam: Webcam): void {
  if (webcam instanceof MediaStream) webcam.getTracks().forEach((track) => track.stop());
}

export function useWebcam(): Webcam {
  const [webcam, setWebcam] = useState<Webcam>('opening');
  useEffect(() => {
    const opening = openWebcam();
    void opening.then(setWebcam);
    return () => void opening.then(closeWebcam);
  }, []);
  return webcam;
}
