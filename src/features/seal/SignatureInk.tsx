import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Signature } from '@/core/seal/signature';

/** A signature, as large as fits its parent. */
export function SignatureInk({ signature, color }: { signature: Signature; color: string }): ReactNode {
  const { x, y, width, height } = signature.box;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      {signature.paths.map((path, index) => (
        <Path key={index} d={path} fill={color} />
      ))}
    </Svg>
  );
}
