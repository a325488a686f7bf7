import { useAppTheme } from '@/theme/theme';

export interface MapColors {
  sea: string;
  croatia: string;
  croatiaBorder: string;
  neighbor: string;
  neighborBorder: string;
}

const lightMapColors: MapColors = {
  sea: '#DCEBF2',
  croatia: '#FFFFFF',
  croatiaBorder: '#C3CDC7',
  neighbor: '#F1EFE9',
  neighborBorder: '#DCDBD3',
};

const darkMapColors: MapColors = {
  sea: '#0C1C25',
  croatia: '#2A3832',
  croatiaBorder: '#4A5C55',
  neighbor: '#161D1A',
  neighborBorder: '#2A3531',
};

export function useMapColors(): MapColors {
  return useAppTheme().dark ? darkMapColors : lightMapColors;
}
