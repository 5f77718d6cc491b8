.home-screen {
  display: flex;
  gap: 12px;
  width: 100%;
  padding: 12px;
  border-radius: 16px;
  background: light-dark(#9aa3bd, #33384f);
}
.widget {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-width: 0;
  height: 140px;
  padding: 12px 13px;
  border-radius: 20px;
  color: #fff;
  text-align: start;
}
.widget.small {
  flex: 0 0 140px;
}
.widget.medium {
  flex: 1;
}
.widget .text {
  display: -webkit-box;
  overflow: hidden;
  font: 12px/16px Literata-Regular, serif;
  white-space: pre-line;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 6;
}
.widget.small .text.short,
.widget.medium .text {
  font-size: 14px;
  line-height: 19px;
  -webkit-line-clamp: 5;
}
.widget.medium .text.short {
  font-size: 17px;
  line-height: 23px;
  -webkit-line-clamp: 4;
}
.widget .author {
  overflow: hidden;
  font: 11px/14px Inter-SemiBold, sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.widget.prompt {
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding-inline: 24px;
  background: var(--surface);
  color: var(--text);
  font-family: Inter-SemiBold, sans-serif;
  text-align: center;
}
.widget.prompt .icon {
  padding: 9px;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
}
