import { themes } from '@/constants/theme';

const { colors } = themes.dark;

export const PANEL_CSS = `
  .page { display: flex; flex: 1; gap: 32px; justify-content: center; align-items: flex-start;
    padding: 20px; overflow: auto; color-scheme: dark; accent-color: ${colors.accent};
    background: ${colors.canvas}; color: ${colors.text}; font: 14px system-ui, sans-serif }
  .phone { position: sticky; top: 0; flex: none; display: grid; place-items: center; overflow: hidden;
    box-sizing: content-box; border: 8px solid ${colors.border}; border-radius: 44px; background: black }
  .phone iframe { width: 100%; height: 100%; border: 0 }
  .panel { flex: 0 1 700px; columns: 300px; column-gap: 16px }
  .panel h1 { column-span: all; margin: 0 0 16px; font-size: 20px }
  .panel section { break-inside: avoid; margin-bottom: 16px; padding: 14px 16px;
    border: 1px solid ${colors.border}; border-radius: 16px; background: ${colors.card} }
  .panel h2 { margin: 0 0 6px; font-size: 11px; letter-spacing: 0.9px; text-transform: uppercase;
    color: ${colors.secondaryText} }
  .panel label { display: flex; justify-content: space-between; align-items: center; gap: 12px; min-height: 34px }
  .panel select, .panel button, .panel ::file-selector-button { max-width: 210px; padding: 5px 10px;
    border: 1px solid ${colors.border}; border-radius: 8px; background: ${colors.raised};
    color: inherit; font: inherit; cursor: pointer }
  .panel input[type='file'] { width: 210px }
  .panel button { margin: 6px 6px 0 0 }
  .panel button:disabled { opacity: 0.4; cursor: default }
  .panel ol { max-height: 240px; margin: 0; padding: 0; overflow: auto; list-style: none }
  .panel li { padding: 6px 0; white-space: pre-wrap; overflow-wrap: anywhere }
  .panel a { margin-left: 8px; color: ${colors.accent} }
  .panel p { margin: 6px 0 0; color: ${colors.secondaryText} }
  .panel [role='alert'] { color: ${colors.danger} }
`;
