import type { account as english } from '@/locales/en/user/account';

export const account: typeof english = {
  login: {
    signIn: { title: '欢迎回来', body: '登录后即可查看你的账本和组合。', action: '登录', link: '返回登录' },
    signUp: { title: '创建账号', body: '一个账本，所有设备同步。', action: '注册', link: '还没有账号？去注册' },
    reset: {
      title: '重置密码',
      body: '我们会发一封邮件，你可以通过其中的链接设置新密码。',
      action: '发送重置链接',
      link: '忘记密码？',
    },
    name: '昵称',
    nameHint: '其他人可以看到你的昵称。',
    email: '邮箱',
    password: '密码',
    passwordHint: '至少 8 位。',
    show: '显示密码',
    hide: '隐藏密码',
    resetSent: '如果该邮箱已注册，重置链接很快就会送达。',
  },
  account: {
    guest: { title: '你正在以游客身份浏览', body: '登录后可以记账、发布组合、参与圈子讨论。' },
    signInToSave: '请先登录。登录后将继续刚才的操作，已填写的内容不会丢失。',
    signOut: '退出登录',
    unsynced: {
      title: '尚未同步，确定退出？',
      body_one: '有 {{count}} 项修改还没有同步到云端。它们会留在本机，你下次在本机登录时继续同步。',
      body_other: '有 {{count}} 项修改还没有同步到云端。它们会留在本机，你下次在本机登录时继续同步。',
      action: '仍然退出',
    },
  },
  role: { investor: '投资者', planner: '理财师', moderator: '管理员' },
  settings: {
    title: '偏好设置',
    language: '语言',
    theme: '外观',
    dark: '深色',
    light: '浅色',
    gainColour: '涨跌颜色',
    green: '绿涨红跌',
    red: '红涨绿跌',
  },
};
