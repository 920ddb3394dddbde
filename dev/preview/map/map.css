.fake-map {
  position: relative;
  flex: 1;
  overflow: hidden;
  isolation: isolate;
  background: #d3e3f8;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.fake-map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: #f6f7fb;
  stroke: #d9dff0;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.fake-map text {
  fill: #535d82;
  stroke: none;
  font: 10px PlusJakartaSans-SemiBold;
  letter-spacing: 0.08em;
  text-anchor: middle;
  text-transform: uppercase;
}

.fake-map circle.user {
  fill: #3d5fe8;
  stroke: white;
  stroke-width: 3;
}

.fake-map.dark {
  background: #02050f;
}

.fake-map.dark > svg {
  fill: #0a122d;
  stroke: #222e5c;
}

.fake-map.dark text {
  fill: #a3add3;
}

.fake-map button {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  filter: drop-shadow(0 1px 2px rgb(0 12 41 / 30%));
  transform: translate(-50%, -50%);
}

.fake-map button.pin {
  transform: translate(-50%, -100%);
}
