/** The first color of a palette is its background. */
export const PALETTES = [
  { name: 'Terracotta', colors: ['#F7EDE2', '#3D2B24', '#C8553D', '#E9A15B', '#7C9885'] },
  { name: 'Midnight', colors: ['#14213D', '#F7F3E9', '#FCA311', '#7FB7E6', '#3A5488'] },
  { name: 'Sorbet', colors: ['#FFF1F0', '#5A2440', '#F0568C', '#FFB37B', '#8FD3C7'] },
  { name: 'Forest', colors: ['#1F3D31', '#F3EFDD', '#E3B04B', '#9CC08B', '#B5623F'] },
  { name: 'Seaside', colors: ['#E9F5F5', '#0F3B52', '#1B8A9B', '#F2775C', '#F4D58D'] },
  { name: 'Lemonade', colors: ['#FFE45E', '#22223B', '#E4405F', '#2D7DD2', '#FFFBEA'] },
  { name: 'Lavender', colors: ['#F1ECFA', '#33235C', '#7B5CD6', '#F2A7C3', '#F6D776'] },
  { name: 'Retro', colors: ['#F4E6C8', '#26353B', '#D1495B', '#00798C', '#EDAE49'] },
  { name: 'Neon', colors: ['#15121F', '#FFFFFF', '#C6F432', '#FF4FA3', '#7A5CFF'] },
  { name: 'Meadow', colors: ['#EEF2E2', '#2C3B25', '#5F8444', '#E58F7B', '#EBCB6B'] },
  { name: 'Berry', colors: ['#5C1A36', '#FFF0EA', '#F9B4A6', '#F2C14E', '#C2456B'] },
  { name: 'Newsprint', colors: ['#F4F2ED', '#16161A', '#D7263D', '#6B6F76', '#CFCBC2'] },
];
