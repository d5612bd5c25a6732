export const team = {
  title: 'Team',
  count_one: '{{count}} member',
  count_other: '{{count}} members',
  groups: { owner: 'Owner', manager: 'Managers', detailer: 'Detailers', invited: 'Invited' },
  you: '{{name}} (you)',
  notJoined: '{{role}} · Has not joined yet',
  roles: { owner: 'Owner', manager: 'Manager', detailer: 'Detailer' },
  roleDescriptions: {
    manager: 'Runs jobs, clients, estimates and inventory, and sees prices and margins.',
    detailer: 'Works on assigned jobs and reads SOPs and stock. Sees no prices or margins.',
  },
  solo: {
    title: 'Bring your team in',
    message: 'Detailers get their jobs, checklists and photos on their own phones.',
  },
  invite: {
    action: 'Invite someone',
    subtitle: 'They sign in with this address to join.',
    email: 'Email',
    role: 'Role',
    send: 'Send invitation',
    sent: 'Invitation sent to {{email}}',
  },
  actions: {
    resend: 'Resend invitation',
    revoke: 'Revoke invitation',
    makeManager: 'Make manager',
    makeDetailer: 'Make detailer',
    handOver: 'Hand over the shop',
    remove: 'Remove from shop',
  },
  confirm: {
    revoke: {
      title: 'Revoke the invitation?',
      message: '{{name}} will no longer be able to join.',
      label: 'Revoke',
    },
    makeManager: {
      title: 'Make {{name}} a manager?',
      message: 'They will see every client, price and margin.',
      label: 'Make manager',
    },
    makeDetailer: {
      title: 'Make {{name}} a detailer?',
      message: 'They will see only their own jobs, with no prices or margins.',
      label: 'Make detailer',
    },
    handOver: {
      title: 'Make {{name}} the owner?',
      message: 'You become a manager. Only they can hand the shop back.',
      label: 'Hand over',
    },
    remove: {
      title: 'Remove {{name}}?',
      message:
        'They lose access at once and their open jobs become unassigned. Their past work stays.',
      label: 'Remove',
    },
  },
  done: {
    resend: 'Invitation sent to {{name}}',
    revoke: 'Invitation revoked',
    makeManager: '{{name}} is now a manager',
    makeDetailer: '{{name}} is now a detailer',
    handOver: '{{name}} now owns the shop',
    remove: '{{name}} was removed',
  },
  errors: {
    already_member: 'This person is already on your team.',
    member_not_active: 'They need to accept their invitation first.',
  },
} as const;
