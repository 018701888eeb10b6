import type { ReactNode } from 'react';
import Pdf, { type PdfError } from 'react-native-pdf';
import type { Size } from '@/core/drawing/points';

export type PdfProblem = 'password' | 'damaged';

export interface PdfProps {
  url: string;
  password: string;
  onProblem(problem: PdfProblem): void;
}

const FIT_BOTH = 2;

function problemOf(error: PdfError): PdfProblem {
  return /password/i.test(error.message) ? 'password' : 'damaged';
}

/** Every page, scrolling, and filling its parent. */
export function PdfDocument({ url, password, onProblem }: PdfProps): ReactNode {
  return (
    <Pdf
      source={{ uri: url }}
      password={password}
      onError={(error) => onProblem(problemOf(error))}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}

/** One still page, counted from 0, filling a box of the page's own shape. */
export function PdfPage(props: PdfProps & { page: number; size: Size }): ReactNode {
  return (
    <Pdf
      // On Android a single page is chosen only as the file loads.
      key={props.page}
      source={{ uri: props.url }}
      password={props.password}
      page={props.page + 1}
      singlePage
      spacing={0}
      fitPolicy={FIT_BOTH}
      onError={(error) => props.onProblem(problemOf(error))}
      style={props.size}
    />
  );
}
