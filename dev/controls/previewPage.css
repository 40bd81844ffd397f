.preview {
  align-items: safe center;
  background: #d6dce0;
  box-sizing: border-box;
  color: #0b2a3c;
  display: flex;
  flex: 1;
  font:
    14px/20px system-ui,
    sans-serif;
  gap: 40px;
  justify-content: center;
  overflow: auto;
  padding: 16px;
}
.preview iframe {
  border: 8px solid #0b1218;
  border-radius: 44px;
  flex: none;
  height: min(844px, 100vh - 48px);
  width: 390px;
}
.preview aside {
  width: 300px;
}
.preview h1 {
  font-size: 20px;
  margin: 0;
}
.preview fieldset {
  border: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 0 0 10px;
  padding: 0;
}
.preview legend {
  font-weight: 600;
  padding: 0 0 2px;
}
.preview label {
  background: #fff;
  border-radius: 8px;
  cursor: pointer;
  padding: 4px 10px 4px 4px;
}
.preview input {
  accent-color: #b8490f;
}
