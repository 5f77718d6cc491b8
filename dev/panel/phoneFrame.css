.stage {
  position: relative;
  overflow: hidden;
  background: radial-gradient(
    closest-side,
    light-dark(#f3f4fa, #1d2033),
    transparent
  );
}
.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 11px;
  border-radius: 58px;
  background: #0d0e14;
  box-shadow: inset 0 0 0 2px #454a60, 0 24px 60px rgb(22 26 46 / 30%);
  translate: -50% -50%;
}
.phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
  background: light-dark(#f7f8fb, #12131c);
}
.status-bar,
.camera,
.home-indicator {
  position: absolute;
  pointer-events: none;
}

/* The blend mode keeps these legible over both of the app's themes. */
.status-bar,
.home-indicator {
  color: #fff;
  mix-blend-mode: difference;
}
.status-bar {
  top: 27px;
  right: 42px;
  left: 58px;
  display: flex;
  justify-content: space-between;
  font: 15px/20px Inter-SemiBold, sans-serif;
}
.status-bar > span {
  display: flex;
  align-items: center;
  gap: 5px;
}
.status-bar .icon:last-child {
  font-size: 22px;
  rotate: 90deg;
}
.camera {
  top: 22px;
  left: 50%;
  width: 104px;
  height: 30px;
  border-radius: 15px;
  background: #000;
  translate: -50%;
}
.home-indicator {
  bottom: 19px;
  left: 50%;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
  translate: -50%;
}
.landscape .status-bar {
  display: none;
}
.landscape .camera {
  top: 50%;
  left: 37px;
  rotate: 90deg;
  translate: -50% -50%;
}
