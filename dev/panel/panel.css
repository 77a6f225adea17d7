.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding-left: 8px;
  background: #2b2836;
}
.phone {
  width: 390px;
  min-width: 0;
  height: min(844px, 100vh - 44px);
  border: 10px solid #050408;
  border-radius: 36px;
}
.phone.landscape {
  width: 844px;
  height: 390px;
}
.panel {
  display: grid;
  gap: 3px;
  flex: 0 0 248px;
  box-sizing: border-box;
  padding: 12px;
  max-height: 100vh;
  overflow-y: auto;
  color: #f6f3fa;
  font:
    13px Poppins-Regular,
    sans-serif;
  color-scheme: dark;
  accent-color: #ffb27d;
}
.panel h1 {
  margin: 0;
  font: 18px Poppins-SemiBold;
}
.panel h2 {
  margin: 8px 0 0;
  color: #ffb27d;
  font: 13px Poppins-SemiBold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.panel a {
  color: inherit;
}
.panel button,
.panel select,
.panel input[type='text'] {
  min-width: 0;
  padding: 3px 10px;
  border: 1px solid #7c758e;
  border-radius: 16px;
  background: #1d1b25;
  color: inherit;
  font: inherit;
}
