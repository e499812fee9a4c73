body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #d5dce2;
  font-family: Roboto, sans-serif;
}

#phone {
  display: flex;
  width: 100vw;
  height: 100vh;
  overflow: clip;
}

#panel {
  display: none;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #14232b;
  }

  #panel {
    display: block;
    width: 300px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    font-size: 14px;
    color: #14232b;
  }
}

#panel fieldset {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: white;
}

#panel legend {
  float: left;
  font-weight: 700;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

#panel :is(button, select) {
  max-width: 100%;
  padding: 4px 10px;
  border-radius: 8px;
  background: #e7edf1;
}

/* A browser scrolls clipped views to reveal a focused element; a phone never does. */
#phone div:has([role='dialog'], [data-testid='map-panel']) {
  overflow: clip !important;
}

/* A covered screen keeps its layout on a phone. Without one, its panel would collapse. */
#phone [aria-hidden='true']:has([data-testid='map-panel']) {
  display: flex !important;
  visibility: hidden;
}
